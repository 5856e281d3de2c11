import { useRef, type ReactNode } from "react";
import { Panel } from "./panel";
import "./workbench.css";

/** The page around the phone. Its own address is the link that the app opens with. */
export function Workbench(): ReactNode {
  const phone = useRef<HTMLIFrameElement>(null);
  return (
    <div className="workbench">
      <iframe
        ref={phone}
        name="phone"
        title="Phone"
        src={window.location.href}
      />
      <aside>
        <h1>Fieldwork preview</h1>
        <p>
          The phone app, with stand-ins for what a browser lacks. Set what the
          phone meets:
        </p>
        <Panel />
        <div className="buttons">
          <button
            onClick={() => phone.current?.contentWindow?.location.replace("/")}
          >
            Restart the app
          </button>
        </div>
      </aside>
    </div>
  );
}
