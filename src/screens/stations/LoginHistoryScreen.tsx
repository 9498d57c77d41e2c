import History from 'lucide-react-native/icons/history';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { LoginAttemptRow } from '@/components/stations/LoginAttemptRow';
import { CardSegment } from '@/components/ui/Card';
import { readableColumn } from '@/components/ui/readableColumn';
import { RecyclingList } from '@/components/ui/RecyclingList';
import { SectionTitle } from '@/components/ui/SectionTitle';
import { StackScreen } from '@/components/ui/StackScreen';
import { StateMessage } from '@/components/ui/StateMessage';
import { spacing } from '@/constants/tokens';
import { useLocale } from '@/contexts/LocaleContext';
import { useStoreValue } from '@/contexts/StoreContext';
import { useDateFormat } from '@/hooks/useDateFormat';
import { MAX_LOGIN_ATTEMPT_COUNT } from '@/store/loginAttempts';
import type { LoginAttempt } from '@/store/schemas/loginAttempt';

function isOnSameDay(attempt: LoginAttempt, other: LoginAttempt | undefined): boolean {
  return other !== undefined && new Date(attempt.at).toDateString() === new Date(other.at).toDateString();
}

export function LoginHistoryScreen(): ReactNode {
  const { formatDate } = useDateFormat();
  const { t } = useLocale();
  const attempts = useStoreValue((data) => data.loginAttempts);

  function renderAttempt({ item: attempt, index }: { item: LoginAttempt; index: number }): ReactElement {
    const isFirstOfDay = !isOnSameDay(attempt, attempts[index - 1]);
    return (
      <View style={[readableColumn, isFirstOfDay && styles.dayStart]}>
        {isFirstOfDay && <SectionTitle title={formatDate(attempt.at)} />}
        <CardSegment isFirst={isFirstOfDay} isLast={!isOnSameDay(attempt, attempts[index + 1])}>
          <LoginAttemptRow attempt={attempt} />
        </CardSegment>
      </View>
    );
  }

  return (
    <StackScreen title={t('stations.history.title')} dismissal="back">
      {attempts.length > 0 ? (
        <RecyclingList data={attempts} keyExtractor={({ id }) => id} renderItem={renderAttempt} />
      ) : (
        <StateMessage
          icon={History}
          title={t('stations.history.empty.title')}
          message={t('stations.history.empty.message', { maxCount: MAX_LOGIN_ATTEMPT_COUNT })}
        />
      )}
    </StackScreen>
  );
}

const styles = StyleSheet.create({
  dayStart: { gap: spacing.md, paddingTop: spacing.md },
});
