export { JoinLink as default } from "../../features/sign-in/join-link";
