export { ChooseFormScreen as default } from "../../features/analytics/choose-form-screen";
