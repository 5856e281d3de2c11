export { OptionsScreen as default } from "../../../features/builder/field/options/options-screen";
