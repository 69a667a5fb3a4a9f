import { useWorkerTasks } from "../../hooks/useTasks";
import { isTaskOpen, sortTasksByTime } from "../../utils/tasks";
import TaskRow from "../tasks/TaskRow";
import QueryContent from "../ui/QueryContent";
import RowGroup from "../ui/RowGroup";

/** The worker's open meeting tasks, or the `empty` element. */
export default function MeetingBookings({ workerId, empty }) {
  function renderBookings(tasks) {
    const bookings = sortTasksByTime(tasks).filter((task) => task.category === "meeting" && isTaskOpen(task));
    return bookings.length > 0 ? (
      <RowGroup>
        {bookings.map((task) => (
          <TaskRow key={task.id} task={task} />
        ))}
      </RowGroup>
    ) : (
      empty
    );
  }

  return (
    <QueryContent query={useWorkerTasks(workerId)} isInline skeletonRowCount={1}>
      {renderBookings}
    </QueryContent>
  );
}
