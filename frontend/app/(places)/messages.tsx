import { useLocalSearchParams } from 'expo-router';
import { MessagesScreen } from '@/components/messages/MessagesScreen';

export default function MessagesRoute() {
  const { id } = useLocalSearchParams<{ id?: string }>();
  return <MessagesScreen openId={id} />;
}
