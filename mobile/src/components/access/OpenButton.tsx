import Check from 'lucide-react-native/icons/check';
import { useWindowDimensions } from 'react-native';
import { useTranslation } from '../../context/LanguageContext';
import type { CommandState } from '../../hooks/useCommand';
import { Button, type ButtonProps } from '../ui';

/** In a narrower window the check mark would make the row's text wrap. */
const MIN_CHECK_MARK_WINDOW_WIDTH = 385;

interface OpenButtonProps extends Pick<ButtonProps, 'disabled' | 'onPress'> {
  /** The name of the area or door. */
  name: string;
  status: CommandState['status'];
  isGreyedOut: boolean;
}

export function OpenButton({ name, status, isGreyedOut, ...buttonProps }: OpenButtonProps) {
  const { t } = useTranslation();
  const { width } = useWindowDimensions();

  function getStatusProps(): ButtonProps {
    if (status === 'pending') {
      return {
        label: t('access.area.pending'),
        variant: 'secondary',
        'aria-busy': true,
        disabled: true,
      };
    }
    if (status === 'acked') {
      return {
        label: t('access.area.opened'),
        variant: 'secondary',
        color: 'success',
        icon: width >= MIN_CHECK_MARK_WINDOW_WIDTH ? Check : undefined,
      };
    }
    return {
      label: t('access.area.open'),
      'aria-label': t('access.area.openNamed', { name }),
      ...(isGreyedOut && { variant: 'secondary', color: 'secondaryText' }),
    };
  }

  return <Button compact {...buttonProps} {...getStatusProps()} />;
}
