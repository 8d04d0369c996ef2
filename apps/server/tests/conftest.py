from pathlib import Path

FIXTURE_DIRECTORY = Path(__file__).parent / "fixtures"

pytest_plugins = [f"tests.fixtures.{path.stem}" for path in sorted(FIXTURE_DIRECTORY.glob("*.py"))]
