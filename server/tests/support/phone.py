"""A signed-in client of the API."""


class Phone:
    def __init__(self, app, token, user_id):
        self.app = app
        self.token = token
        self.user_id = user_id

    def request(self, method, path, headers=None, **options):
        headers = {"Authorization": f"Bearer {self.token}", **(headers or {})}
        return self.app.test_client().open(path, method=method, headers=headers, **options)

    def push(self, *records, headers=None):
        """Push `records` and return their statuses."""
        response = self.request("POST", "/sync/push", headers, json={"records": records})
        assert response.status_code == 200
        return [result["status"] for result in response.json["results"]]

    def pull_page(self, since=0):
        response = self.request("GET", f"/sync/pull?since={since}")
        assert response.status_code == 200
        return response.json

    def pull(self, since=0):
        """Return the records of all pages after the cursor `since`."""
        page = self.pull_page(since)
        return page["records"] + (self.pull(page["cursor"]) if page["hasMore"] else [])

    def upload(self, photo, content, **options):
        path = f"/media/{photo['id']}"
        return self.request("PUT", path, data=content, content_type="image/jpeg", **options)

    def download(self, photo):
        return self.request("GET", f"/media/{photo['id']}")

    def delete_account(self):
        return self.request("DELETE", "/account/data")


def get_error(response):
    """Return the status and error code of `response`, which must have the one error shape."""
    assert response.json.keys() == {"code", "message"}
    return response.status_code, response.json["code"]
