"""Exposition of the Prometheus metrics, each of which is defined beside its code."""

import os

from prometheus_client import REGISTRY, CollectorRegistry
from prometheus_client.multiprocess import MultiProcessCollector


def create_registry() -> CollectorRegistry:
    """Collect from all processes that share PROMETHEUS_MULTIPROC_DIR, or else from this one."""
    registry = CollectorRegistry()
    if "PROMETHEUS_MULTIPROC_DIR" in os.environ:
        MultiProcessCollector(registry)
    else:
        registry.register(REGISTRY)
    return registry
