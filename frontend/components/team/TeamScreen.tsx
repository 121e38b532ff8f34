import { TEAM_ROLES, type TeamRole } from '@mynah/core/api/team';
import { hasFeature } from '@mynah/core/plans';
import Users from 'lucide-react-native/icons/users';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { InviteForm } from '@/components/listeners/InviteForm';
import { EmptyState } from '@/components/ui/EmptyState';
import { Field } from '@/components/ui/Field';
import { QueryView } from '@/components/ui/QueryView';
import { Screen } from '@/components/ui/Screen';
import { Section } from '@/components/ui/Section';
import { Segmented } from '@/components/ui/Segmented';
import { usePodcast } from '@/hooks/usePodcasts';
import { useTeam, useTeamActions } from '@/hooks/useTeam';
import { openPaywall } from '@/stores/paywall';
import { MemberRow } from './MemberRow';

function InviteMember({ podcastId }: { podcastId: string }) {
  const { t } = useTranslation();
  const { invite } = useTeamActions(podcastId);
  const [role, setRole] = useState<TeamRole>('editor');
  const options = TEAM_ROLES.map((value) => ({ value, label: t(`team.roles.${value}`) }));
  return (
    <InviteForm hint={t('team.hint')} invite={(email) => invite({ email, role })}>
      <Field label={t('team.role')} hint={t(`team.abilities.${role}`)}>
        <Segmented label={t('team.role')} options={options} value={role} onChange={setRole} />
      </Field>
    </InviteForm>
  );
}

export function TeamScreen({ id }: { id: string }) {
  const { t } = useTranslation();
  const podcast = usePodcast(id).data;
  const team = useTeam(id);
  const isLocked = podcast !== undefined && !hasFeature(podcast.plan, 'team');
  const upgrade = { label: t('plans.seePro'), onPress: () => openPaywall('team') };
  return (
    <Screen title={t('team.title')} subtitle={podcast?.title} back={`/podcasts/${id}`}>
      <QueryView query={team}>
        {(members) => (
          <>
            {!isLocked && <InviteMember podcastId={id} />}
            {members.length > 0 && (
              <Section title={t('team.members')}>
                {members.map((member, index) => (
                  <MemberRow key={member.id} member={member} divided={index > 0} />
                ))}
              </Section>
            )}
            {(isLocked || members.length === 0) && (
              <EmptyState
                icon={Users}
                title={t(isLocked ? 'team.locked' : 'team.none')}
                message={t('team.noneMessage')}
                action={isLocked ? upgrade : undefined}
              />
            )}
          </>
        )}
      </QueryView>
    </Screen>
  );
}
