import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { AppText, SecondaryText } from '@/components/ui/AppText';
import { Button } from '@/components/ui/Button';
import { Chip, type ChipProps } from '@/components/ui/Chip';
import { IconBadge } from '@/components/ui/IconBadge';
import { Column, Row } from '@/components/ui/Layout';
import { Touchable } from '@/components/ui/Touchable';
import { TASK_KINDS } from '@/constants/labels';
import { useCloseTasks } from '@/hooks/care/useCareTasks';
import type { CareTask } from '@/types/api.generated';
import { formatShortDate } from '@/utils/dates';

interface TaskItemProps {
  task: CareTask;
  /** Omitted on the plant's own screen. */
  onOpenPlant?: () => void;
}

export function TaskItem({ task, onOpenPlant }: TaskItemProps): ReactElement {
  const closeTasks = useCloseTasks();
  const { label, icon, tone } = TASK_KINDS[task.kind];
  const subject = `${label} ${task.plantName}`;

  const heading = (
    <Row>
      <IconBadge icon={icon} tone={tone} />
      <Column fill>
        <AppText variant="bodyStrong">{onOpenPlant ? task.plantName : label}</AppText>
        {onOpenPlant && <SecondaryText variant="caption">{task.zoneName}</SecondaryText>}
      </Column>
      <Chip {...presentDueDate(task)} />
    </Row>
  );

  return (
    <Column gap="sm">
      {onOpenPlant ? (
        <Touchable label={`${subject}, ${presentDueDate(task).label}`} onPress={onOpenPlant}>
          {heading}
        </Touchable>
      ) : (
        heading
      )}
      <Column gap="xs">
        <AppText>{task.text}</AppText>
        <SecondaryText>{task.reason}</SecondaryText>
      </Column>
      <Row wrap gap="sm" style={styles.actions}>
        <Button
          isCompact
          variant="plain"
          title="Skip"
          label={`Skip: ${subject}`}
          onPress={() => closeTasks([task], 'skipped')}
        />
        <Button
          isCompact
          variant="secondary"
          icon="check"
          title="Mark done"
          label={`Mark done: ${subject}`}
          onPress={() => closeTasks([task], 'done')}
        />
      </Row>
    </Column>
  );
}

function presentDueDate({ dueStatus, dueAt }: CareTask): ChipProps {
  if (dueStatus === 'upcoming') return { label: formatShortDate(dueAt) };
  return dueStatus === 'today'
    ? { label: 'Today', tone: 'warning' }
    : { label: 'Overdue', tone: 'critical' };
}

const styles = StyleSheet.create({ actions: { justifyContent: 'flex-end' } });
