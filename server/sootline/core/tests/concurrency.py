from concurrent.futures import ThreadPoolExecutor
from threading import Barrier

from django.db import connection, transaction

from dev.processes import wait_until

TIMEOUT_SECONDS = 60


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


def run_before_commit(first_function, second_function):
    """Call `first_function` in a transaction, and `second_function` on another connection.

    The transaction commits once `second_function` has returned or waits for one of its locks.
    Return the result of `second_function`. The test must be marked `django_db(transaction=True)`.
    """
    with ThreadPoolExecutor(1) as executor, transaction.atomic():
        first_function()
        future = executor.submit(run_concurrently, [second_function])
        wait_until(
            lambda: future.done() or is_blocking_another_connection(),
            timeout_seconds=TIMEOUT_SECONDS,
        )
    [result] = future.result()
    return result


def is_blocking_another_connection():
    with connection.cursor() as cursor:
        cursor.execute(
            "SELECT FROM pg_locks"
            " WHERE NOT granted AND pg_backend_pid() = ANY(pg_blocking_pids(pid))"
        )
        return cursor.rowcount > 0
