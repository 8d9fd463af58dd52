import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { Bell } from '@/components/alerts/Bell';
import { useUnreadCount } from '@/store/alerts/queries';

export function AlertBell(): ReactElement {
  const navigation = useNavigation();
  return <Bell unread={useUnreadCount()} onPress={() => navigation.navigate('Alerts')} />;
}
