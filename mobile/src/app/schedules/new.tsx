export { NewScheduleScreen as default } from "../../features/schedules/schedule-screen";
