export { SentDetailScreen as default } from "../../features/sent/sent-detail-screen";
