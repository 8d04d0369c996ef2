"""Writes openapi.json, from which the app's API client is generated."""

import json
from pathlib import Path

from dev.app import create_dev_app
from kalitka.core.openapi import api

OUTPUT_PATH = Path(__file__).resolve().parents[1] / "openapi.json"


def main() -> None:
    with create_dev_app().app_context():
        document = json.dumps(api.spec, indent=2, ensure_ascii=False)
    OUTPUT_PATH.write_text(f"{document}\n", encoding="utf-8")


if __name__ == "__main__":
    main()
