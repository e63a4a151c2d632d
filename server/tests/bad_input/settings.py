"""Hypothesis settings. The defaults give a short run that is the same each time."""

import os

from hypothesis import HealthCheck, settings

# Multiplies the number of examples, and makes them differ between runs.
FUZZ_FACTOR = int(os.environ.get("FUZZ_FACTOR", "1"))


def build_settings(*, example_count, **options):
    return settings(
        max_examples=example_count * FUZZ_FACTOR,
        derandomize=FUZZ_FACTOR == 1,
        database=None,
        deadline=None,
        # Each example is rolled back, so it can share its test's fixtures.
        suppress_health_check=list(HealthCheck),
        **options,
    )
