import { ProgressBar } from '../../../components/atoms/ProgressBar';
import { ScreenHeader } from '../../../components/molecules/ScreenHeader';
import { ReportButton } from '../../../components/organisms/ItemActions';

interface RoundHeaderProps {
  title: string;
  progress: number;
  /** The item that is on screen. */
  itemId: string;
}

export function RoundHeader({ title, progress, itemId }: RoundHeaderProps) {
  return (
    <>
      <ScreenHeader title={title} leaveAction="close" trailing={<ReportButton itemId={itemId} />} />
      <ProgressBar progress={progress} />
    </>
  );
}
