from django.contrib.auth.hashers import Argon2PasswordHasher


class LowMemoryArgon2PasswordHasher(Argon2PasswordHasher):
    """Argon2id with 19 MiB. Django's default allocates 100 MiB for each concurrent sign-in."""

    # One of the configurations in OWASP's Password Storage Cheat Sheet.
    memory_cost = 19 * 1024
    time_cost = 2
    parallelism = 1
