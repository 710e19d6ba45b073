import { useNavigation } from '@react-navigation/native';
import { Avatar, ItemCard } from '../../components/ui';

export function PersonCard({ person }) {
  const navigation = useNavigation();
  return (
    <ItemCard
      picture={<Avatar person={person} />}
      title={person.nickname}
      onPress={() => navigation.push('Person', { id: person.id })}
    />
  );
}
