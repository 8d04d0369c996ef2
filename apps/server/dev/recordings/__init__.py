"""Generators of back-dated recordings that a real MediaMTX serves."""
