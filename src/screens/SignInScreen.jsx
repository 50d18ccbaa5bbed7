import ServerScreen from '@/src/components/server/ServerScreen';

export default function SignInScreen() {
  return <ServerScreen title="SignIn" />;
}
