import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { dotted, spoken } from '@/lib/phrases';
import { useBusiness, useMe, useRows } from '@/stores/useRows';
import { TOUCH_TARGET } from '@/theme';
import { useSignOut } from '../auth/useSignOut';
import { Avatar } from '../Avatar';
import { Cluster } from '../Cluster';
import { CountBadge } from '../CountBadge';
import { ListRow } from '../ListRow';
import { FaceRecognitionRow } from '../lock/FaceRecognitionRow';
import { PermissionNotice } from '../notifications/PermissionNotice';
import { useUnreadCount } from '../notifications/useUnreadCount';
import { Page } from '../Page';
import { RowGroup } from '../RowGroup';
import { SectionLabel } from '../SectionLabel';
import { Tag } from '../Tag';
import { BadgeGrid } from './BadgeGrid';
import { NotificationSettings } from './NotificationSettings';
import { Trainings } from './Trainings';

export function ProfileScreen(): ReactNode {
  const { t } = useTranslation();
  const me = useMe();
  const business = useBusiness();
  const branches = useRows((rows) => me.branchIds.flatMap((id) => rows.get('branches', id) ?? []));
  const count = useUnreadCount();
  const signOut = useSignOut();

  return (
    <Page
      title={me.name}
      subtitle={dotted(t(`profile.roles.${me.role}`), business.name)}
      titleActions={<Avatar name={me.name} size={TOUCH_TARGET} />}
    >
      <Cluster role="group" aria-label={t('profile.branches')}>
        {branches.map(({ id, name }) => (
          <Tag key={id} icon="business-outline" text={name} />
        ))}
      </Cluster>
      <PermissionNotice />
      <RowGroup>
        <ListRow
          icon="notifications-outline"
          tile="info"
          title={t('places.notifications')}
          detail={t('profile.notifications')}
          label={spoken(
            t('places.notifications'),
            count > 0 && t('notifications.unreadCount', { count }),
          )}
          trailing={<CountBadge count={count} />}
          onPress={() => router.navigate('/notifications')}
        />
        <ListRow
          icon="time-outline"
          tile="info"
          title={t('places.workingHours')}
          detail={t('profile.workingHours')}
          onPress={() => router.navigate('/working-hours')}
        />
      </RowGroup>

      <SectionLabel title={t('profile.trainings.title')} />
      <Trainings />
      <SectionLabel title={t('profile.badges.title')} />
      <BadgeGrid />
      <SectionLabel title={t('profile.settings.title')} />
      <NotificationSettings />

      <SectionLabel title={t('profile.thisPhone')} />
      <RowGroup>
        <FaceRecognitionRow />
        <ListRow
          danger
          icon="log-out-outline"
          title={t('profile.signOut')}
          detail={me.email}
          label={t('profile.signOut')}
          chevron={false}
          onPress={signOut}
        />
      </RowGroup>
    </Page>
  );
}
