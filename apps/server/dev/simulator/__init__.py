"""Simulates both operator backends and what happens at their panels, cameras and barriers."""
