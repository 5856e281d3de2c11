export { SubmissionScreen as default } from "../../features/submissions/detail/submission-screen";
