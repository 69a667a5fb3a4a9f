import { render, screen } from "@testing-library/react-native";
import { toString as encodeQrCode } from "qrcode";
import { Path } from "react-native-svg";

import QrCode from "../src/components/invites/QrCode";

const INVITE_CODE = "7K2M-9QXA-4TDE";

test("the top row has the dark modules that the encoder's own renderer draws", async () => {
  // The text renderer draws two module rows per line. A dark upper module is "█" or "▀".
  const [firstLine] = (await encodeQrCode(INVITE_CODE, { type: "utf8", margin: 0 })).split("\n");
  const expectedColumns = [...firstLine.matchAll(/[█▀]/g)].map((match) => match.index);

  render(<QrCode value={INVITE_CODE} />);

  const squares = screen.UNSAFE_getByType(Path).props.d.matchAll(/M(\d+) 0h/g);
  expect([...squares].map((match) => Number(match[1]))).toEqual(expectedColumns);
});
