import { useNavigation } from '@react-navigation/native';
import { Row } from '@/src/components/kit';
import { problemRows } from './problemRows';

export default function ProblemRow({ problem }) {
  const navigation = useNavigation();
  const { route, ...row } = problemRows[problem.kind](problem);
  return <Row tone="danger" lines={3} {...row} onPress={() => navigation.navigate(...route)} />;
}
