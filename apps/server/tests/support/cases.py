import json
from pathlib import Path

CASE_DIRECTORY = Path(__file__).parents[4] / "test-cases"


def load_cases(name):
    """Return the (input, expected) pairs that the app's tests also run."""
    cases = json.loads((CASE_DIRECTORY / f"{name}.json").read_text(encoding="utf-8"))
    return [(case["input"], case["expected"]) for case in cases]
