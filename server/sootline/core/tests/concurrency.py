from concurrent.futures import ThreadPoolExecutor
from threading import Barrier

from django.db import connection


def run_concurrently(functions):
    """Call each function in its own thread and connection, all at once; return their results.

    The test must be marked `django_db(transaction=True)`.
    """
    barrier = Barrier(len(functions))

    def call_function(function):
        barrier.wait()
        try:
            return function()
        finally:
            connection.close()

    with ThreadPoolExecutor(len(functions)) as executor:
        return list(executor.map(call_function, functions))
