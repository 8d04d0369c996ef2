"""Development entry point of the web process and of `flask db` commands."""

from dev.app import create_dev_app

app = create_dev_app()
