from pathlib import Path

import hypothesis

FIXTURE_DIRECTORY = Path(__file__).parent / "fixtures"

pytest_plugins = [f"tests.fixtures.{path.stem}" for path in sorted(FIXTURE_DIRECTORY.glob("*.py"))]


# Hypothesis would otherwise fail a correct test on a busy machine.
hypothesis.settings.register_profile(
    "untimed", deadline=None, suppress_health_check=[hypothesis.HealthCheck.too_slow]
)
hypothesis.settings.load_profile("untimed")
