import { useNavigation } from '@react-navigation/native';
import { useSelector } from 'react-redux';
import { selectCanAddChild } from '../state';

/** Returns a function that opens New Child, by way of the Paywall when the family needs Plus. */
export function useAddChild() {
  const navigation = useNavigation();
  const canAddChild = useSelector(selectCanAddChild);
  return () =>
    canAddChild
      ? navigation.navigate('ChildForm')
      : navigation.navigate('Paywall', { nextRoute: { name: 'ChildForm' } });
}
