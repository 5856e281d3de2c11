export { TimeSpentScreen as default } from "../features/tasks/time-spent-screen";
