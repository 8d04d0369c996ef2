from dev.fake_s3 import restore_objects, save_objects

KEY = "calls/2027/visitor.jpg"


def test_saved_object_is_restored_into_an_empty_bucket(s3_bucket, tmp_path):
    s3_bucket.put_object(Key=KEY, Body=b"jpeg")
    save_objects(s3_bucket, tmp_path)
    s3_bucket.objects.all().delete()

    restore_objects(s3_bucket, tmp_path)

    assert s3_bucket.Object(KEY).get()["Body"].read() == b"jpeg"


def test_deleted_object_is_not_restored(s3_bucket, tmp_path):
    s3_bucket.put_object(Key=KEY, Body=b"jpeg")
    save_objects(s3_bucket, tmp_path)
    s3_bucket.Object(KEY).delete()
    save_objects(s3_bucket, tmp_path)

    restore_objects(s3_bucket, tmp_path)

    assert list(s3_bucket.objects.all()) == []
