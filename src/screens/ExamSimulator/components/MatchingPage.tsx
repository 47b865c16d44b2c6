import Check from 'lucide-react-native/icons/check';
import Flag from 'lucide-react-native/icons/flag';
import Link from 'lucide-react-native/icons/link-2';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { AccessibilityInfo } from 'react-native';

import { Badge } from '../../../components/atoms/Badge';
import { Chip, ChipGroup } from '../../../components/atoms/Chip';
import { FixedView } from '../../../components/atoms/FixedView';
import { Row } from '../../../components/atoms/Layout';
import { TapGuard } from '../../../components/atoms/TapGuard';
import { Text } from '../../../components/atoms/Text';
import { Touchable } from '../../../components/atoms/Touchable';
import { type AnswerSheet, matchDefinition } from '../../../domain/exams/answerSheet';
import type { PageQuestion, QuestionPage } from '../../../domain/exams/paper';
import { useRuntime } from '../../../hooks/useRuntime';
import { createStylesHook, radii, spacing } from '../../../theme';
import { PageScrollView } from './PageScrollView';
import { QuestionToolbar } from './QuestionToolbar';

interface MatchingPageProps {
  terms: QuestionPage['entries'];
  sheet: AnswerSheet;
}

/** The line that names the active term stays in view while the definitions scroll. */
const ACTIVE_TERM_CHILD_INDEX = 3;

/** Several terms against one list of definitions. A tap gives a definition to the active term. */
export function MatchingPage({ terms, sheet }: MatchingPageProps) {
  const { t } = useTranslation();
  const styles = useStyles();
  const { examRunner } = useRuntime();
  const isUnmatched = ({ index }: PageQuestion) => sheet.choices[index] === undefined;
  const [activeTerm, setActiveTerm] = useState(terms.find(isUnmatched) ?? terms[0]);

  function chooseDefinition(optionIndex: number, owner: PageQuestion | undefined) {
    examRunner.updateSheet((current) =>
      matchDefinition(current, terms, activeTerm.index, optionIndex),
    );
    const nextTerm = terms.find(
      (term) => term !== activeTerm && (isUnmatched(term) || term === owner),
    );
    if (!nextTerm) return;
    setActiveTerm(nextTerm);
    AccessibilityInfo.announceForAccessibility(
      t('exams.matching.activeTerm', { term: nextTerm.question.prompt }),
    );
  }

  function getTermIcon(term: PageQuestion) {
    if (sheet.flagged.includes(term.index)) return Flag;
    return isUnmatched(term) ? undefined : Check;
  }

  function renderDefinition(definition: string, optionIndex: number) {
    const owner = terms.find(({ index }) => sheet.choices[index] === optionIndex);
    const term = owner?.question.prompt;
    return (
      <Touchable
        key={optionIndex}
        testID="definition"
        role="radio"
        aria-checked={owner === activeTerm}
        aria-label={term ? t('exams.matching.matchedDefinition', { definition, term }) : definition}
        onPress={() => chooseDefinition(optionIndex, owner)}
        style={[styles.definition, owner && styles.matched]}
      >
        <Text>{definition}</Text>
        {term !== undefined && (
          <Row>
            <Badge icon={Link} label={term} />
          </Row>
        )}
      </Touchable>
    );
  }

  return (
    <PageScrollView stickyHeaderIndices={[ACTIVE_TERM_CHILD_INDEX]}>
      <QuestionToolbar entry={activeTerm} sheet={sheet} />
      <Text role="heading" variant="question">
        {t('exams.matching.instruction')}
      </Text>
      <ChipGroup role="radiogroup" aria-label={t('exams.matching.terms')}>
        {terms.map((term) => (
          <Chip
            key={term.index}
            label={term.question.prompt}
            icon={getTermIcon(term)}
            isSelected={term === activeTerm}
            onPress={() => setActiveTerm(term)}
          />
        ))}
      </ChipGroup>
      <FixedView style={styles.activeTerm}>
        <Text testID="active-term" variant="label" color="info">
          {t('exams.matching.activeTerm', { term: activeTerm.question.prompt })}
        </Text>
      </FixedView>
      {/* A double tap must not pass the definition on to the next term. */}
      <TapGuard key={activeTerm.index} role="radiogroup" style={styles.definitions}>
        {activeTerm.question.options.map(renderDefinition)}
      </TapGuard>
    </PageScrollView>
  );
}

const useStyles = createStylesHook((colors) => ({
  definitions: { gap: spacing.sm },
  activeTerm: {
    padding: spacing.md,
    borderRadius: radii.tile,
    backgroundColor: colors.infoSurface,
  },
  definition: {
    gap: spacing.sm,
    paddingHorizontal: 14,
    paddingVertical: spacing.md,
    borderWidth: 1,
    borderRadius: radii.control,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  matched: { borderColor: colors.info },
}));
