import { useWindowDimensions, View } from "react-native";
import { Poster } from "@/components/poster";

const POSTERS = [
  { seed: "c", place: "-mr-18 mt-10 h-45 w-36 -rotate-10" },
  { seed: "*", place: "z-10 h-55 w-44 border-4 border-background" },
  { seed: "M", place: "-ml-18 mt-10 h-45 w-36 rotate-10" },
];

const ROOMY_FROM_HEIGHT = 620;

/** Three posters, fanned out. On a short screen the form gets their room. */
export function PosterWall() {
  if (useWindowDimensions().height < ROOMY_FROM_HEIGHT) return <View className="grow" />;
  return (
    <View className="grow items-center justify-center py-6">
      <View className="flex-row">
        {POSTERS.map(({ seed, place }) => (
          <Poster key={seed} url={null} seed={seed} className={`rounded-4xl ${place}`} />
        ))}
      </View>
    </View>
  );
}
