def post_generation(client, job):
    return client.post(f"/api/jobs/{job.job.id}/report/generate")
