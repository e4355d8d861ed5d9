import type { DeviceSummary, DeviceType } from '@stayfob/contracts';
import { Fragment, type ComponentType } from 'react';
import { useTranslation } from '../../context/LanguageContext';
import type { TranslationKey } from '../../locales';
import { Card, Heading } from '../ui';
import { AirconTile } from './AirconTile';
import { CurtainTile } from './CurtainTile';
import { DimmerTile } from './DimmerTile';
import { LightTile } from './LightTile';
import type { TileProps } from './useDeviceControl';

interface ControlSection {
  titleKey: TranslationKey;
  tileByType: Partial<Record<DeviceType, ComponentType<TileProps>>>;
}

const CONTROL_SECTIONS: ControlSection[] = [
  { titleKey: 'controls.sections.lights', tileByType: { light: LightTile, dimmer: DimmerTile } },
  { titleKey: 'controls.sections.climate', tileByType: { aircon: AirconTile } },
  { titleKey: 'controls.sections.curtains', tileByType: { curtain: CurtainTile } },
];

interface RoomControlsProps {
  /** The devices of a guest's stay or of a staff list. Doors and lifts are skipped. */
  devices: readonly DeviceSummary[];
  disabled?: boolean;
}

/** A heading and a card for each kind of device, as siblings that the parent spaces. */
export function RoomControls({ devices, disabled }: RoomControlsProps) {
  const { t } = useTranslation();
  return CONTROL_SECTIONS.map(({ titleKey, tileByType }) => {
    const tiles = devices.flatMap((device) => {
      const Tile = tileByType[device.type];
      return Tile ? <Tile key={device.id} device={device} disabled={disabled} /> : [];
    });
    if (tiles.length === 0) return null;
    return (
      <Fragment key={titleKey}>
        <Heading title={t(titleKey)} />
        <Card>{tiles}</Card>
      </Fragment>
    );
  });
}
