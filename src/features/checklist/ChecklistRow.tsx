import { memo, type ReactElement } from 'react';

import { useDesk } from '@/blocks/party/context';
import { TaskLine } from '@/blocks/party/TaskLine';
import { TagButton } from '@/components/Tag';
import type { Day } from '@/domain/calendar';
import type { Task } from '@/domain/records/task';
import { toolOfTask, TOOLS } from '@/domain/tools/tools';

type Props = { task: Task; partyDate: Day; today: Day; onEdit: (sheet: { task: Task }) => void };

export const ChecklistRow = memo(function ChecklistRow({
  task,
  partyDate,
  today,
  onEdit,
}: Props): ReactElement {
  const { remove, open, readOnly } = useDesk();
  const tool = toolOfTask(task);

  return (
    <TaskLine
      task={task}
      partyDate={partyDate}
      today={today}
      onPress={readOnly ? undefined : () => onEdit({ task })}
      onDelete={() => remove('tasks', task.id, 'Task')}
      trailing={tool && <TagButton label={TOOLS[tool].name} onPress={() => open(tool)} />}
    />
  );
});
