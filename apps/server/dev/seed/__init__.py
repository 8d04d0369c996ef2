"""Demo data for a new development database."""
