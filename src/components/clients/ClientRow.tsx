import type { Client } from '@hourwell/core';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useWindowDimensions } from 'react-native';
import { Avatar } from '../Avatar';
import { ContactButtons } from '../ContactButtons';
import { ListRow } from '../ListRow';
import { SyncMark } from '../sync/SyncMark';

/** Below this window width (at font scale 1) the name needs the avatar's space. */
const MIN_WIDTH_FOR_AVATAR = 340;

export function ClientRow({ client }: { client: Client }): ReactNode {
  const { id, name, phone, email } = client;
  const { width, fontScale } = useWindowDimensions();
  const showAvatar = width >= MIN_WIDTH_FOR_AVATAR * fontScale;
  return (
    <ListRow
      leading={showAvatar && <Avatar name={name} />}
      title={name}
      detail={phone || (email ?? undefined)}
      controls={phone ? <ContactButtons client={client} /> : undefined}
      onPress={() => router.push(`/clients/${id}`)}
    >
      <SyncMark table="clients" id={id} />
    </ListRow>
  );
}
