export { DoseList } from './DoseList';
export { ElderDoseCard } from './ElderDoseCard';
export { TodayDoses } from './TodayDoses';
export { useMedicationText } from './useMedicationText';
export { VisitDoseCheck } from './VisitDoseCheck';
