import type { TeamInvitation } from '@mynah/core/api/team';
import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { IconDisc } from '@/components/ui/IconDisc';
import { Text } from '@/components/ui/Text';
import { useMembership, useTeamInvitations } from '@/hooks/useTeam';
import { toast } from '@/stores/toast';
import { radius, space } from '@/theme';
import { ROLE_LOOKS } from './role-looks';

interface Props {
  /** How the podcast opens once its invitation is accepted. */
  opens?: 'push' | 'replace';
}

function InvitationCard({ podcastId, title, host, role, opens = 'push' }: TeamInvitation & Props) {
  const { t } = useTranslation();
  const { join, leave } = useMembership(podcastId);
  const accept = () => join.mutate(undefined, { onSuccess: () => router[opens](`/podcasts/${podcastId}`) });
  const decline = () => leave.mutate(undefined, { onSuccess: () => toast(t('team.declined')) });
  return (
    <Card outline="accent" role="group" aria-label={title} style={styles.card}>
      <View style={styles.row}>
        <IconDisc {...ROLE_LOOKS[role]} size={48} />
        <View style={styles.grow}>
          <Text variant="overline">{t('team.invitation')}</Text>
          <Text variant="title" align="left" numberOfLines={3}>
            {title}
          </Text>
          {host !== '' && <Text variant="caption">{t('team.from', { host })}</Text>}
        </View>
      </View>
      <Text color="secondary">{t(`team.invitedAs.${role}`)}</Text>
      <View style={styles.row}>
        <Button
          variant="secondary"
          label={t('team.decline')}
          loading={leave.isPending}
          style={styles.grow}
          onPress={decline}
        />
        <Button label={t('team.accept')} loading={join.isPending} style={styles.grow} onPress={accept} />
      </View>
    </Card>
  );
}

/** The invitations that wait for the user's answer, or nothing. */
export function TeamInvitations(props: Props) {
  return useTeamInvitations().data?.map((invitation) => (
    <InvitationCard key={invitation.podcastId} {...invitation} {...props} />
  ));
}

const styles = StyleSheet.create({
  card: { gap: space.md, padding: space.lg, borderRadius: radius.xl },
  row: { flexDirection: 'row', alignItems: 'center', gap: space.md },
  grow: { flex: 1 },
});
