export { SentScreen as default } from "../../features/sent/sent-screen";
