import { render, screen } from "@testing-library/react-native";
import { RadialGradient } from "react-native-svg";

import { COSMETICS } from "@/domain/cosmetics";
import { STAGES } from "@/domain/mascot";
import { MOODS } from "@/domain/mascotMood";

import { PipArt } from "./PipArt";

const VARIANTS = [
  ...MOODS.map((mood) => ({ mood })),
  ...COSMETICS.map(({ id }) => ({ mood: "happy", cosmeticId: id })),
];

test.each(STAGES)("the native SVG parsers accept every variant of stage %i", (stage) => {
  // react-native-svg logs an invalid transform or colour and draws without it.
  const logSpies = [jest.spyOn(console, "error"), jest.spyOn(console, "warn")];
  for (const variant of VARIANTS) render(<PipArt {...variant} stage={stage} size={100} />);
  expect(logSpies.flatMap((spy) => spy.mock.calls)).toEqual([]);
});

test("two drawings share no gradient id", () => {
  render(
    <>
      <PipArt stage={5} mood="happy" size={100} />
      <PipArt stage={5} mood="happy" size={100} />
    </>,
  );
  const gradientIds = screen.UNSAFE_getAllByType(RadialGradient).map(({ props }) => props.id);
  expect(new Set(gradientIds).size).toBe(gradientIds.length);
});
