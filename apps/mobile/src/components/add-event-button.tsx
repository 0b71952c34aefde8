import { router } from "expo-router";
import { IconButton } from "./button";

export function AddEventButton() {
  return (
    <IconButton icon="add-circle-outline" label="Add event" onPress={() => router.push("/add")} />
  );
}
