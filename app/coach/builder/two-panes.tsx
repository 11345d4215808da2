import { useDeferredValue, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform, ScrollView } from 'react-native';
import { AfterPaint } from '@/components/ui/after-paint';
import { Card } from '@/components/ui/card';
import { Column, Row } from '@/components/ui/stack';
import { Text } from '@/components/ui/text';
import { space } from '@/constants/theme';
import { themedStyles } from '@/context/theme';
import { weekOf } from '@/domain/training/building/draft';
import { DayEditor } from './day-editor';
import { DayHeading } from './day-heading';
import { GridHeadings, PlanGrid } from './plan-grid';
import { EditorContext, useEditor } from './use-editor';
import { WeekSummary } from './week-summary';
import { WeekTools } from './week-tools';
import { dateOf, fullDayName } from './wording';

/** The wide layout: every week at once, beside the chosen day. `children` go above the grid. */
export function TwoPanes({ children }: { children: ReactNode }): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const editor = useEditor();
  const { draft, day, source } = editor;
  // The grid may follow a moment later, so that a long plan never holds up a keystroke.
  const settled = useDeferredValue(editor);
  // A new plan starts in its title. After that, choosing an empty day is the first step of adding to it.
  const [firstDay] = useState(day);
  const focusSearch = day !== firstDay || draft.title !== '';

  return (
    <Row grow gap="lg" align="stretch">
      <ScrollView
        keyboardShouldPersistTaps="handled"
        stickyHeaderIndices={[1]}
        style={styles.plan}
        contentContainerStyle={styles.content}
      >
        <Column>{children}</Column>
        <Column gap="sm" style={styles.sticky}>
          <Row>
            <Text grow variant="heading" role="heading" aria-level={2}>
              {t('training.week', { week: weekOf(day) })}
            </Text>
            <WeekTools />
          </Row>
          <GridHeadings />
        </Column>
        <EditorContext value={settled}>
          <AfterPaint>
            <PlanGrid />
          </AfterPaint>
        </EditorContext>
      </ScrollView>
      <ScrollView
        key={day}
        keyboardShouldPersistTaps="handled"
        style={styles.day}
        contentContainerStyle={styles.content}
      >
        <Column gap="lg">
          <Card>
            <Row>
              <DayHeading day={day} title={fullDayName(day, dateOf(source, day))} />
            </Row>
            <DayEditor day={day} keyboard={{ focusSearch }} />
          </Card>
          {Platform.OS === 'web' && (
            <Text center variant="caption" color="secondary">
              {t('builder.shortcuts')}
            </Text>
          )}
          <AfterPaint>
            <WeekSummary />
          </AfterPaint>
        </Column>
      </ScrollView>
    </Row>
  );
}

const useStyles = themedStyles((colors) => ({
  plan: { flex: 5 },
  day: { flex: 4 },
  // The sides leave room for a focused field's outline.
  content: { paddingHorizontal: 2, paddingBottom: space.xxl },
  sticky: { paddingVertical: space.sm, backgroundColor: colors.page },
}));
