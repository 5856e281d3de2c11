import { afterEach } from "vitest";
import { stopAllPhones } from "./phone";

afterEach(stopAllPhones);
