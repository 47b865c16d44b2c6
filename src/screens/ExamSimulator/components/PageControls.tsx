import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import LayoutGrid from 'lucide-react-native/icons/layout-grid';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Button } from '../../../components/atoms/Button';
import { IconButton } from '../../../components/atoms/IconButton';
import { Row } from '../../../components/atoms/Layout';

interface PageControlsProps {
  pageIndex: number;
  pageCount: number;
  answeredCount: number;
  questionCount: number;
  submitLabel: string;
  onOpenPage: (pageIndex: number) => void;
  onOpenGrid: () => void;
  onSubmit: () => void;
}

export function PageControls(props: PageControlsProps) {
  const { t } = useTranslation();
  const { pageIndex, pageCount, answeredCount: part, questionCount: total, onOpenPage } = props;
  const isLastPage = pageIndex === pageCount - 1;
  return (
    <Row isWrapping>
      <IconButton
        icon={ChevronLeft}
        accessibilityLabel={t('exams.simulator.previous')}
        isDisabled={pageIndex === 0}
        onPress={() => onOpenPage(pageIndex - 1)}
      />
      <Button
        variant="secondary"
        icon={LayoutGrid}
        label={`${part}/${total}`}
        accessibilityLabel={t('exams.simulator.openOverview', { part, total })}
        onPress={props.onOpenGrid}
      />
      <Button
        label={isLastPage ? props.submitLabel : t('common.next')}
        onPress={isLastPage ? props.onSubmit : () => onOpenPage(pageIndex + 1)}
        style={styles.main}
      />
    </Row>
  );
}

const styles = StyleSheet.create({ main: { flexGrow: 1 } });
