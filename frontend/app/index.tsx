import { Redirect } from 'expo-router';
import { useIsFirstVisit } from '@/hooks/useAccount';

export default function Start() {
  return <Redirect href={useIsFirstVisit() ? '/sign-in' : '/create'} />;
}
