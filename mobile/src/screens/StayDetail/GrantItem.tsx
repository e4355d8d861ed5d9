import type { Area, Stay } from '@stayfob/contracts';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { StyleSheet, View } from 'react-native';
import { staysApi } from '../../api/staysApi';
import { AREA_ICONS } from '../../components/access/areaIcons';
import { FieldButton, ListItem, Switch } from '../../components/ui';
import { useConnection } from '../../context/ConnectionContext';
import { useTranslation } from '../../context/LanguageContext';
import { useDisclosure } from '../../hooks/useDisclosure';
import { useStayMutation } from '../../hooks/useStayMutation';
import { spacing } from '../../theme';
import { describeFloors, describeGrant } from './accessText';
import { getEffectiveGrant } from './effectiveGrant';
import { GrantFloorsSheet } from './GrantFloorsSheet';

export function GrantItem({ stay, area }: { stay: Stay; area: Area }) {
  const { t } = useTranslation();
  const { isConnected } = useConnection();
  const floorsSheet = useDisclosure();
  const mutation = useStayMutation(
    stay.id,
    (isGranted: boolean): Promise<unknown> =>
      isGranted
        ? staysApi.setGrant(stay.id, area.id, { floors: null })
        : staysApi.revokeGrant(stay.id, area.id),
    { isErrorHandled: false },
  );
  const grant = getEffectiveGrant(stay, area);

  return (
    <View>
      <ListItem
        icon={AREA_ICONS[area.kind]}
        iconColor={grant.isGranted ? 'accent' : 'secondaryText'}
        title={area.name}
        subtitle={
          mutation.isPending ? t('staffStays.grants.saving') : describeGrant(grant, area.kind, t)
        }
        action={
          <Switch
            label={area.name}
            value={mutation.isPending ? mutation.variables : grant.isGranted}
            disabled={!isConnected || mutation.isPending}
            onChange={(isGranted) => mutation.mutate(isGranted)}
          />
        }
      />
      {area.kind === 'lift' && grant.isGranted && (
        <View style={styles.floors}>
          <FieldButton
            label={t('staffStays.floors.title', { name: area.name })}
            valueText={describeFloors(grant.floors ?? area.floors, t)}
            icon={ChevronRight}
            onPress={floorsSheet.open}
          />
        </View>
      )}
      {floorsSheet.isOpen && (
        <GrantFloorsSheet
          stayId={stay.id}
          lift={area}
          floors={grant.floors}
          onClose={floorsSheet.close}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  floors: { paddingBottom: spacing.md },
});
