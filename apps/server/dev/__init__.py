"""Development tooling. The wheel does not contain it, and nothing under src/ imports it."""
