export { CompletionScreen as default } from "../../../features/actions/completion-screen";
