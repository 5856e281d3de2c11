import { expect, test } from "vitest";
import { submit } from "../../../../core/test/form-engine";
import { importSurvey } from "../../../test/workbooks";

function resultOf(calculation) {
  const { fields } = importSurvey(`
    type         | name   | label | calculation
    begin group  | pump   | Pump
    integer      | hours  | Pump hours
    end group
    begin group  | fan    | Fan
    integer      | hours  | Fan hours
    calculate    | result |       | ${calculation}
    end group
    begin repeat | belts  | Belts
    begin group  | size   | Size
    integer      | width  | Width
    end group
    end repeat`);
  const values = {
    hours: 1,
    hours_2: 2,
    belts: [{ width: 10 }, { width: 20 }],
  };
  return submit(fields, values).values.result;
}

test.each([
  ["../hours", 2],
  ["current()/../hours", 2],
  ["../../pump/hours", 1],
  ["/data/fan/hours", 2],
  ["${fan}/hours", 2],
  ["sum(${belts}/size/width)", 30],
  ["'../hours'", "../hours"],
])("a path is followed through groups: %s gives %j", (calculation, result) => {
  expect(resultOf(calculation)).toBe(result);
});

test.each(["coalesce(., 7)", "if(. = '', 7, .)"])(
  "a calculation may keep its own first result: %s",
  (calculation) => {
    expect(resultOf(calculation)).toBe(7);
  },
);
