import json

from dev.environment import REPOSITORY_DIRECTORY

CASE_DIRECTORY = REPOSITORY_DIRECTORY / "test-cases"


def load_cases(name):
    """Return the (input, expected) pairs that the app's tests also run."""
    cases = json.loads((CASE_DIRECTORY / f"{name}.json").read_text(encoding="utf-8"))
    return [(case["input"], case["expected"]) for case in cases]
