export { FieldScreen as default } from "../../../features/builder/field/field-screen";
