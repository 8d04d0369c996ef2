"""Runs the production process model on loopback, for the fault tests and the benchmarks."""
