import { Children, Fragment, isValidElement, use, type ReactNode } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';
import { radii, spacing } from '../../theme';
import { FillContext, useFillStyle } from './FillContext';
import { Separator } from './Separator';

interface CardProps extends ViewProps {
  /** `list` draws a separator between its children; `content` pads and spaces them. */
  variant?: 'list' | 'content';
}

function insertSeparators(children: ReactNode): ReactNode {
  return Children.toArray(children).map((child, index) => (
    <Fragment key={isValidElement(child) ? child.key : index}>
      {index > 0 && <Separator />}
      {child}
    </Fragment>
  ));
}

export function Card({ variant = 'list', children, style, ...props }: CardProps) {
  const childFill = use(FillContext) === 'surface' ? 'field' : 'surface';
  return (
    <View
      style={[styles.card, useFillStyle(), variant === 'content' && styles.content, style]}
      {...props}
    >
      <FillContext value={childFill}>
        {variant === 'list' ? insertSeparators(children) : children}
      </FillContext>
    </View>
  );
}

const styles = StyleSheet.create({
  card: { borderRadius: radii.card, paddingHorizontal: spacing.md },
  content: { paddingVertical: spacing.md, gap: spacing.sm },
});
