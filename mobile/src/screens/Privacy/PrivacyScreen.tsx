import {
  ACCESS_LOG_RETENTION_DAYS,
  ATTEMPT_RETENTION_MS,
  HOUR_MS,
  MINUTE_MS,
  SESSION_LIFETIME_DAYS,
  SIGN_IN_CODE_LIFETIME_MS,
} from '@stayfob/contracts';
import { Fragment } from 'react';
import { Card, Heading, Screen, Separator, Text } from '../../components/ui';
import { useTranslation } from '../../context/LanguageContext';

const TOPICS = [
  'account',
  'stays',
  'access',
  'visibility',
  'signIn',
  'phone',
  'crashReports',
] as const;

const DURATIONS = {
  accessLogDays: ACCESS_LOG_RETENTION_DAYS,
  attemptHours: ATTEMPT_RETENTION_MS / HOUR_MS,
  codeMinutes: SIGN_IN_CODE_LIFETIME_MS / MINUTE_MS,
  guestSessionDays: SESSION_LIFETIME_DAYS.guest,
  staffSessionDays: SESSION_LIFETIME_DAYS.staff,
};

export function PrivacyScreen() {
  const { t } = useTranslation();
  return (
    <Screen title={t('privacy.title')}>
      <Text color="secondaryText">{t('privacy.introduction')}</Text>
      {TOPICS.map((topic) => (
        <Fragment key={topic}>
          <Heading title={t(`privacy.${topic}.title`)} />
          <Card variant="content">
            <Text>{t(`privacy.${topic}.description`, DURATIONS)}</Text>
            <Separator />
            <Text variant="secondaryStrong" color="secondaryText">
              {t(`privacy.${topic}.note`, DURATIONS)}
            </Text>
          </Card>
        </Fragment>
      ))}
    </Screen>
  );
}
