import { useNavigation } from '@react-navigation/native';
import type { NativeStackNavigationProp } from '@react-navigation/native-stack';

import type { StaffParams } from '../../../navigation/staffRoutes/types';

export function useStaffNavigation(): NativeStackNavigationProp<StaffParams> {
  return useNavigation<NativeStackNavigationProp<StaffParams>>();
}
